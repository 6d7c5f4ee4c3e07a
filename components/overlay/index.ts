export { Dialog } from './Dialog';
export { FullScreen } from './FullScreen';
export { NameDialog } from './NameDialog';
export { useBottomBar } from './noticeRoom';
export { showNotice, type Notice } from './notices';
export { present, type Close } from './overlays';
export {
  ask,
  runOrTell,
  choose,
  confirmLoss,
  showMenu,
  tell,
  type MenuActions,
  type MenuEntry,
} from './questions';
export { Sheet } from './Sheet';
export { useLoadedMenu } from './useLoadedMenu';
export { withProgress } from './withProgress';
