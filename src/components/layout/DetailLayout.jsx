import { faArrowLeft } from '@fortawesome/free-solid-svg-icons/faArrowLeft';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import AppText from '../common/AppText';
import Button from '../common/Button';
import IconButton from '../common/IconButton';
import BottomBar from './BottomBar';
import HeaderActions from './HeaderActions';
import Page from './Page';

// Free space first widens the Back side to match the actions, which centres the title.
const SIDE_CLASSES = {
  narrow: { back: 'max-w-[68px]', actions: 'min-w-[68px]' },
  wide: { back: 'max-w-[112px]', actions: 'min-w-[112px]' },
};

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
  const sideClasses =
    headerAction && headerIconAction ? SIDE_CLASSES.wide : SIDE_CLASSES.narrow;

  return (
    <Page>
      <View className="flex-row flex-wrap items-center justify-end gap-x-1 px-4 py-2">
        <View className={`grow-[99] ${sideClasses.back}`}>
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
          className="min-w-0 grow basis-20 text-center"
        >
          {title}
        </AppText>
        <HeaderActions
          iconAction={headerIconAction}
          action={headerAction}
          className={sideClasses.actions}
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
