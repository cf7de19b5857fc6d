export { ImportSheetPreview } from './ImportSheet-Preview';
