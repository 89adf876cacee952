import { ROUTES, TABS } from '../constants/routes';
import { selectResumableSession } from './focusSelectors';
import { selectHabit } from './habitSelectors';
import { selectRoutine } from './routineSelectors';
import { selectOpenTask } from './taskSelectors';

function getTabRoute(tabName) {
  return { name: ROUTES.tabs, params: { screen: tabName } };
}

/** Returns the `{ name, params }` of the source's screen, or of its list when the source is gone. */
export function selectNotificationRoute(stores, { sourceType, sourceIds }) {
  const [sourceId] = sourceIds;
  switch (sourceType) {
    case 'task':
      return selectOpenTask(stores, sourceId)
        ? { name: ROUTES.taskEditor, params: { taskId: sourceId } }
        : getTabRoute(TABS.tasks);
    case 'habit':
      return selectHabit(stores, sourceId)
        ? { name: ROUTES.habitDetail, params: { habitId: sourceId } }
        : { name: ROUTES.habits };
    case 'routine':
      return selectRoutine(stores, sourceId)
        ? { name: ROUTES.routineRun, params: { routineId: sourceId } }
        : { name: ROUTES.routines };
    case 'med':
    case 'refill':
      return { name: ROUTES.medications };
    case 'timer':
      return selectResumableSession(stores)
        ? { name: ROUTES.timer }
        : getTabRoute(TABS.focus);
    default:
      return null;
  }
}
