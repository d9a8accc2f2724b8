import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type Routes = { Scan: undefined; Product: { barcode: string } };

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
