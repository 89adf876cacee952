import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faMinus } from '@fortawesome/free-solid-svg-icons/faMinus';

export const DOSE_STATUS_OPTIONS = [
  {
    value: 'taken',
    label: 'Taken',
    icon: faCheck,
    tone: 'teal',
    cellVariant: 'teal',
  },
  {
    value: 'skipped',
    label: 'Skipped',
    icon: faMinus,
    tone: 'foregroundMuted',
    cellVariant: 'muted',
  },
];

export function getDoseStatusOption(status) {
  return DOSE_STATUS_OPTIONS.find(option => option.value === status);
}
