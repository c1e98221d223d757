export { ListSeveralScreen } from './ListSeveralScreen';
export { SellScreen } from './SellScreen';
export { WizardScreen } from './WizardScreen';
