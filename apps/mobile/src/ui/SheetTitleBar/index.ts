export { SheetTitleBar } from './SheetTitleBar';
export type { SheetTitleBarProps } from './SheetTitleBar.typings';
