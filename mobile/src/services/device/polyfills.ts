import 'intl-pluralrules';

import { getRandomValues } from 'expo-crypto';

// Hermes has no `crypto`. Ids and the chat's keys need only this much of it.
if (!('crypto' in globalThis)) Object.assign(globalThis, { crypto: { getRandomValues } });
