export { SessionScreen as default } from '../../../../features/sessions/session-screen.tsx';
