import { StyleSheet } from 'react-native';

/** Shared by the products and the table under them, so that their columns line up. */
export const columns = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, paddingHorizontal: 6 },
  cell: { flex: 1, minWidth: 0, alignItems: 'center' },
  name: { fontSize: 14 },
});
