import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { BrowserApp } from './BrowserApp';
import { Workbench } from './panel/Workbench';

const MIN_WORKBENCH_WIDTH = 840;

// The workbench loads this same page in a phone-sized iframe.
registerRootComponent(window.innerWidth >= MIN_WORKBENCH_WIDTH ? Workbench : BrowserApp);
