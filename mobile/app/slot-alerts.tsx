export { SlotAlertsScreen as default } from '../src/screens/slotAlerts/SlotAlertsScreen';
