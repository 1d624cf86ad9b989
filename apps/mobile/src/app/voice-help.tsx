export { VoiceHelpScreen as default } from '../screens/voice-help-screen.tsx';
