import { faBatteryFull } from '@fortawesome/free-solid-svg-icons/faBatteryFull';
import { faBatteryHalf } from '@fortawesome/free-solid-svg-icons/faBatteryHalf';
import { faBatteryQuarter } from '@fortawesome/free-solid-svg-icons/faBatteryQuarter';

export const ENERGY_OPTIONS = [
  { value: 'low', label: 'Low', icon: faBatteryQuarter, tone: 'indigo' },
  { value: 'medium', label: 'Medium', icon: faBatteryHalf, tone: 'teal' },
  { value: 'high', label: 'High', icon: faBatteryFull, tone: 'amber' },
];

export function getEnergyOption(energy) {
  return ENERGY_OPTIONS.find(option => option.value === energy);
}
