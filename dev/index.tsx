import { registerRootComponent } from 'expo';
import { Workbench } from './panel/Workbench';
import { Phone } from './Phone';

// The workbench loads this page again in an iframe, which gives the app a window of phone size.
const isPhoneWindow = new URLSearchParams(location.search).has('phone');
registerRootComponent(isPhoneWindow ? Phone : Workbench);
