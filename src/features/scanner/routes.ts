import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type ScannerRoutes = {
  /** With `retakeId`, one photo takes the place of that page. */
  Capture: { retakeId: string } | undefined;
  Pages: { isResumed: boolean } | undefined;
  Adjust: { pageId: string };
  MakePdf: undefined;
};

export type StepProps<Name extends keyof ScannerRoutes> = NativeStackScreenProps<
  ScannerRoutes,
  Name
>;
