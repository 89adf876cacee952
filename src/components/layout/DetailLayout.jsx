import { faArrowLeft } from '@fortawesome/free-solid-svg-icons/faArrowLeft';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import AppText from '../common/AppText';
import Button from '../common/Button';
import IconButton from '../common/IconButton';
import BottomBar from './BottomBar';
import HeaderActions from './HeaderActions';
import Page from './Page';

/**
 * A screen above the tabs. `children` is a `PageScrollView` or a `GroupedList`.
 * `headerAction` and `primaryAction` are optional `Button` props, and
 * `headerIconAction` is optional `IconButton` props.
 */
const DetailLayout = ({
  title,
  headerAction,
  headerIconAction,
  primaryAction,
  children,
}) => {
  const navigation = useNavigation();
  const sideClass =
    headerAction && headerIconAction ? 'min-w-[112px]' : 'min-w-[68px]';

  return (
    <Page>
      <View className="flex-row flex-wrap items-center justify-end gap-x-1 px-4 py-2">
        <View className={sideClass}>
          <IconButton
            icon={faArrowLeft}
            label="Back"
            onPress={() => navigation.goBack()}
          />
        </View>
        <AppText
          role="heading"
          variant="navigationTitle"
          numberOfLines={2}
          className="min-w-0 shrink grow basis-12 text-center"
        >
          {title}
        </AppText>
        <HeaderActions
          iconAction={headerIconAction}
          action={headerAction}
          className={sideClass}
        />
      </View>
      {children}
      <BottomBar
        isCaptureMuted={Boolean(primaryAction)}
        isAboveKeyboard={Boolean(primaryAction)}
      >
        {primaryAction && <Button className="flex-1" {...primaryAction} />}
      </BottomBar>
    </Page>
  );
};

export default DetailLayout;
