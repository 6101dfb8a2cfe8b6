import {BILLING_OUTCOMES} from '../billing.fake';
import {AI_AVAILABILITIES, AI_REPLY_MODES} from '../sceneai.fake';
import {serializeSlice} from '../seeds/storedItems';
import AudioSourceControl from './AudioSourceControl';
import {loadFakeOptions} from './fakeOptions';
import {applyHomeKind, HOME_KINDS, loadHomeKind} from './homeKinds';
import OutsideChangeControl from './OutsideChangeControl';
import {CheckboxControl, SelectControl} from './PanelControls';

const ENTITLEMENT_KEY = 'persist:entitlement';

const readIsUnlocked = () =>
  JSON.parse(localStorage.getItem(ENTITLEMENT_KEY))?.unlocked === 'true';

function reloadWithUnlock(unlocked) {
  localStorage.setItem(ENTITLEMENT_KEY, serializeSlice({unlocked}));
  window.location.reload();
}

function reloadAsFirstLaunch() {
  localStorage.clear();
  window.location.reload();
}

const ControlPanel = ({services}) => {
  const {
    appLifecycle,
    audioSession,
    billing,
    deepLinks,
    lights,
    microphone,
    network,
    sceneAi,
  } = services;
  const initialOptions = loadFakeOptions();

  const setHomeAccess = status => {
    lights.setAccessRequestResult(status);
    lights.setAccessStatus(status);
  };

  // On a phone these change in Settings, and the app reads them on its return.
  const simulateReturnFromSettings = () => {
    appLifecycle.setState('background');
    appLifecycle.setState('active');
  };

  const setMicrophoneAccess = status => {
    microphone.setPermissionRequestResult(status);
    microphone.setPermissionStatus(status);
    simulateReturnFromSettings();
  };

  const setAiAvailability = availability => {
    sceneAi.setAvailability(availability);
    simulateReturnFromSettings();
  };

  const setIsInBackground = isInBackground => {
    document.getElementById('phone').inert = isInBackground;
    appLifecycle.setState(isInBackground ? 'background' : 'active');
  };

  const openDeepLink = event => {
    event.preventDefault();
    deepLinks.openUrl(event.target.elements.url.value);
  };

  return (
    <div className="panel">
      <div className="grid">
        <AudioSourceControl microphone={microphone} />
        <SelectControl
          label="Kind of home"
          options={HOME_KINDS}
          defaultValue={loadHomeKind()}
          onSelect={homeKind => applyHomeKind(lights, homeKind)}
        />
        <SelectControl
          label="Home permission"
          options={['granted', 'denied', 'unavailable']}
          defaultValue={initialOptions.lights.accessStatus}
          onSelect={setHomeAccess}
        />
        <SelectControl
          label="Microphone permission"
          options={['granted', 'denied']}
          defaultValue={initialOptions.microphone.permissionStatus}
          onSelect={setMicrophoneAccess}
        />
        <SelectControl
          label="AI availability"
          options={AI_AVAILABILITIES}
          onSelect={setAiAvailability}
        />
        <SelectControl
          label="AI reply"
          options={AI_REPLY_MODES}
          onSelect={sceneAi.setReplyMode}
        />
        <SelectControl
          label="Billing outcome"
          options={BILLING_OUTCOMES}
          onSelect={billing.setOutcome}
        />
      </div>
      <fieldset>
        <legend>Phone</legend>
        <CheckboxControl
          label="Unlocked"
          isInitiallyChecked={readIsUnlocked()}
          onToggle={reloadWithUnlock}
        />
        <CheckboxControl
          label="Offline"
          isInitiallyChecked={network.getState() === 'offline'}
          onToggle={isOffline =>
            network.setState(isOffline ? 'offline' : 'online')
          }
        />
        <CheckboxControl
          label="On a call"
          onToggle={audioSession.setInterrupted}
        />
        <CheckboxControl
          label="In the background"
          onToggle={setIsInBackground}
        />
      </fieldset>
      <fieldset>
        <legend>Unplugged</legend>
        {lights.getLights().map(({id, name, reachable}) => (
          <CheckboxControl
            key={id}
            label={name}
            isInitiallyChecked={!reachable}
            onToggle={isUnplugged => lights.setReachable(id, !isUnplugged)}
          />
        ))}
      </fieldset>
      <OutsideChangeControl lights={lights} />
      <form onSubmit={openDeepLink}>
        <input
          name="url"
          aria-label="Deep link"
          defaultValue="emberbeat://start/campfire"
        />
        <button>Open link</button>
        <button type="button" onClick={billing.approvePendingPurchase}>
          Approve payment
        </button>
        <button type="button" onClick={reloadAsFirstLaunch}>
          Reinstall
        </button>
      </form>
    </div>
  );
};

export default ControlPanel;
