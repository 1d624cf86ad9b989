export { DesktopScreen as default } from '../screens/desktop-screen.tsx';
