import { ChatScreen } from '@/screens/chat/ChatScreen';
import { PhotoReviewScreen } from '@/screens/photoReview/PhotoReviewScreen';
import { ProductScreen } from '@/screens/product/ProductScreen';
import { ScannerScreen } from '@/screens/scanner/ScannerScreen';
import { SharingScreen } from '@/screens/sharing/SharingScreen';
import { TakePhotoScreen } from '@/screens/takePhoto/TakePhotoScreen';
import { WeeklyReportScreen } from '@/screens/weeklyReport/WeeklyReportScreen';

export const assistantRoutes = {
  TakePhoto: TakePhotoScreen,
  PhotoReview: PhotoReviewScreen,
  Scanner: ScannerScreen,
  Product: ProductScreen,
  Chat: ChatScreen,
  WeeklyReport: WeeklyReportScreen,
  Sharing: SharingScreen,
};
