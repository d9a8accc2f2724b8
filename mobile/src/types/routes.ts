import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ListName } from '@scanner/domain';

export type TabRoutes = {
  Scan: undefined;
  Lists: { list?: ListName } | undefined;
  History: undefined;
  Inbox: undefined;
  Settings: undefined;
};

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  OfflineCatalogue: undefined;
  Search: undefined;
  /** `lot` and `useBy` come from a GS1 code on the pack. */
  Product: { barcode: string; lot?: string; useBy?: string };
  Photo: { barcode: string };
  Rate: { barcode: string };
  Recalls: undefined;
  Compare: { barcodes: string[] };
  CompareScan: { barcodes: string[] };
  Avoid: undefined;
  Recall: { id: string; barcode?: string };
  AddToList: { list: ListName };
  ScanToTick: { list: ListName };
  Household: undefined;
  JoinHousehold: { token: string };
  Share: { token: string };
  Sources: undefined;
  /** Without `makerId`, it is with the product's present maker. */
  Conversation: { barcode: string; makerId?: string };
  Maker: undefined;
  MakerThread: { id: string };
  MakerProduct: { barcode: string };
  MakerUpload: undefined;
  MakerApply: { name?: string; brand?: string } | undefined;
  AddPhoto: { barcode: string };
  Report: { barcode: string };
  Review: undefined;
  ReviewItem: { id: string };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
