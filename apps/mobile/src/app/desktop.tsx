export { DesktopScreen as default } from '../features/desktop/desktop-screen.tsx';
