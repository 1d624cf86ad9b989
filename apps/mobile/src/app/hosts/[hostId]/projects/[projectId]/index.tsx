export { SessionsScreen as default } from '../../../../../features/sessions/sessions-screen.tsx';
