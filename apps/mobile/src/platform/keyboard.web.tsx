// The browser itself keeps the focused field above its on-screen keyboard.
export { Fragment as KeyboardAvoidingArea, Fragment as KeyboardProvider } from 'react';
