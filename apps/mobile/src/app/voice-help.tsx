export { VoiceHelpScreen as default } from '../features/voice/voice-help-screen.tsx';
