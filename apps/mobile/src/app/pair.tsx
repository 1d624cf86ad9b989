export { PairingScreen as default } from '../features/pairing/pairing-screen.tsx';
