export { BottomBar } from '../BottomBar';
