import { faAppleWhole } from '@fortawesome/free-solid-svg-icons/faAppleWhole';
import { faBed } from '@fortawesome/free-solid-svg-icons/faBed';
import { faBookOpen } from '@fortawesome/free-solid-svg-icons/faBookOpen';
import { faBroom } from '@fortawesome/free-solid-svg-icons/faBroom';
import { faDumbbell } from '@fortawesome/free-solid-svg-icons/faDumbbell';
import { faGlassWater } from '@fortawesome/free-solid-svg-icons/faGlassWater';
import { faHeart } from '@fortawesome/free-solid-svg-icons/faHeart';
import { faMusic } from '@fortawesome/free-solid-svg-icons/faMusic';
import { faPaw } from '@fortawesome/free-solid-svg-icons/faPaw';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faPersonWalking } from '@fortawesome/free-solid-svg-icons/faPersonWalking';
import { faSeedling } from '@fortawesome/free-solid-svg-icons/faSeedling';
import { faSpa } from '@fortawesome/free-solid-svg-icons/faSpa';
import { faTooth } from '@fortawesome/free-solid-svg-icons/faTooth';
import { DEFAULT_HABIT_ICON_KEY } from '../../domain/schemas/habitSchemas';

/** `key` is what a habit stores in `icon`. The first option is the default. */
export const HABIT_ICON_OPTIONS = [
  { key: DEFAULT_HABIT_ICON_KEY, label: 'Seedling', icon: faSeedling },
  { key: 'walking', label: 'Walking', icon: faPersonWalking },
  { key: 'book', label: 'Book', icon: faBookOpen },
  { key: 'dumbbell', label: 'Dumbbell', icon: faDumbbell },
  { key: 'water', label: 'Glass of water', icon: faGlassWater },
  { key: 'tooth', label: 'Tooth', icon: faTooth },
  { key: 'lotus', label: 'Lotus', icon: faSpa },
  { key: 'broom', label: 'Broom', icon: faBroom },
  { key: 'apple', label: 'Apple', icon: faAppleWhole },
  { key: 'bed', label: 'Bed', icon: faBed },
  { key: 'pen', label: 'Pen', icon: faPen },
  { key: 'music', label: 'Music', icon: faMusic },
  { key: 'paw', label: 'Paw', icon: faPaw },
  { key: 'heart', label: 'Heart', icon: faHeart },
];

/** Returns the option for `key`, or the default option for an unknown key. */
export function getHabitIconOption(key) {
  return (
    HABIT_ICON_OPTIONS.find(option => option.key === key) ??
    HABIT_ICON_OPTIONS[0]
  );
}
