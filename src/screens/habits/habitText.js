import { formatInteger } from '../../utils/textFormat';

export function formatKindStreak({ status, count }) {
  if (status === 'active') {
    return `${formatInteger(count)}-day kind streak`;
  }
  return status === 'freshStart' ? 'Fresh start' : 'Kind streak starts here';
}
