import { faHourglassEnd } from '@fortawesome/free-solid-svg-icons/faHourglassEnd';
import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { memo } from 'react';
import { deleteFocusSession } from '../../../actions/focusActions';
import ActionSheet from '../../../components/common/ActionSheet';
import AppText from '../../../components/common/AppText';
import IconDisc from '../../../components/common/IconDisc';
import ListRow from '../../../components/common/ListRow';
import { useAction } from '../../../hooks/useAction';
import { useLocale } from '../../../hooks/useLocale';
import { useSelector } from '../../../hooks/useSelector';
import { useSheet } from '../../../hooks/useSheet';
import { useStartFocus } from '../../../hooks/useStartFocus';
import { selectSessionTask } from '../../../selectors/focusSelectors';
import { selectDayAndTimeText } from '../../../selectors/timeTextSelectors';
import { formatInstantTime } from '../../../utils/dateFormat';
import {
  formatCount,
  getExcerpt,
  joinDetails,
} from '../../../utils/textFormat';

const SHEET_TITLE_LENGTH = 60;

const FocusSessionRow = ({ record: session, isDateVisible }) => {
  const { taskId, plannedMin, actualMin, breakMin } = session;
  const openSheet = useSheet();
  const startFocus = useStartFocus();
  const removeSession = useAction(deleteFocusSession, 'Focus session deleted');
  const title =
    useSelector(selectSessionTask, session)?.title ?? 'Focus session';
  const timeText = formatInstantTime(session.startedAt, useLocale());
  const dateTimeText = useSelector(
    selectDayAndTimeText,
    session.startedAt,
    session.date,
  );
  const isStopped = session.state === 'stopped';
  const durationText = `${actualMin || '< 1'} min`;

  const handlePress = () =>
    openSheet(ActionSheet, {
      title: getExcerpt(title, SHEET_TITLE_LENGTH),
      message: joinDetails(
        dateTimeText,
        `${actualMin} of ${formatCount(plannedMin, 'minute')}`,
      ),
      actions: [
        {
          label: 'Start another like this',
          variant: 'secondary',
          onPress: () => startFocus({ taskId, plannedMin, breakMin }),
        },
        {
          label: 'Delete',
          icon: faTrashCan,
          variant: 'muted',
          onPress: () => removeSession(session),
        },
      ],
    });

  return (
    <ListRow
      title={title}
      subtitle={joinDetails(
        isDateVisible ? dateTimeText : timeText,
        isStopped && 'Stopped',
      )}
      leading={<IconDisc icon={isStopped ? faHourglassHalf : faHourglassEnd} />}
      trailing={
        <AppText variant="bodyBold" className="max-w-16 text-right">
          {durationText}
        </AppText>
      }
      trailingLabel={durationText}
      onPress={handlePress}
    />
  );
};

export default memo(FocusSessionRow);
