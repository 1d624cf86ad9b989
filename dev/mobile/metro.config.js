import appConfig from '@voice-coding/mobile/metro.config.js';
import { getDefaultConfig } from 'expo/metro-config';

const config = getDefaultConfig(import.meta.dirname);
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;

export default config;
