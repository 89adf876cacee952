import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import AppText from '../common/AppText';
import Caption from '../common/Caption';
import Icon from '../common/Icon';

/** Puts `label` above a control, and `error` or else `hint` below it. */
const Field = ({ label, hint, error, children }) => {
  useAnnouncement(error);

  return (
    <View className="gap-1.5">
      {label && (
        <AppText variant="label" className="mt-1 px-1">
          {label}
        </AppText>
      )}
      {children}
      {error && (
        <View className="flex-row items-center gap-1.5 px-1">
          <Icon icon={faCircleInfo} color="amber" size={14} />
          <Caption role="alert" color="amber" className="flex-1">
            {error}
          </Caption>
        </View>
      )}
      {hint && !error ? <Caption className="px-1">{hint}</Caption> : null}
    </View>
  );
};

export default Field;
