export { SessionsScreen as default } from '../../../../../screens/sessions/sessions-screen.tsx';
