export { PairingScreen as default } from '../screens/pairing-screen.tsx';
