import { ScrollView, View } from 'react-native';
import BottomBar from '../../components/layout/BottomBar';
import Page from '../../components/layout/Page';
import { getSessionPhase } from '../../domain/focusSession';
import { useBottomBarLayout } from '../../hooks/useBottomBarLayout';
import { useCloseRouteIfMissing } from '../../hooks/useCloseRouteIfMissing';
import { useSelector } from '../../hooks/useSelector';
import { selectActiveSession } from '../../selectors/focusSelectors';
import OfferPanel from './components/OfferPanel';
import TimerPanel from './components/TimerPanel';

const PHASE_PANELS = {
  focus: TimerPanel,
  breakOffer: OfferPanel,
  break: TimerPanel,
  focusOffer: OfferPanel,
};

/** Shows the phase of the active session, and closes when there is none. */
const TimerScreen = () => {
  const { contentInset } = useBottomBarLayout();
  const session = useSelector(selectActiveSession);
  const Panel = session && PHASE_PANELS[getSessionPhase(session)];

  useCloseRouteIfMissing(session);

  return (
    <Page>
      <ScrollView
        alwaysBounceVertical={false}
        showsVerticalScrollIndicator={false}
        contentContainerClassName="grow"
      >
        <View
          className="grow justify-center px-4 pt-2"
          style={{ paddingBottom: contentInset }}
        >
          {Panel && <Panel session={session} />}
        </View>
      </ScrollView>
      <BottomBar isCaptureMuted />
    </Page>
  );
};

export default TimerScreen;
