import {useState} from 'react';
import {SelectControl} from './PanelControls';

const SAMPLE_RATE = 44100;

async function decodeSignal(file) {
  const context = new OfflineAudioContext({length: 1, sampleRate: SAMPLE_RATE});
  const buffer = await context.decodeAudioData(await file.arrayBuffer());
  return {
    samples: buffer.getChannelData(0),
    sampleRate: SAMPLE_RATE,
    loop: true,
  };
}

const AudioSourceControl = ({microphone}) => {
  const [sourceName, setSourceName] = useState('Demo track');
  const [errorMessage, setErrorMessage] = useState('');

  const connectFunctions = {
    'Demo track': microphone.playDemoTrack,
    'Audio file': microphone.playSilence,
    'Real microphone': microphone.connectDeviceInput,
    Silence: microphone.playSilence,
  };
  const showError = error => setErrorMessage(error.message);

  const selectSource = name => {
    setSourceName(name);
    setErrorMessage('');
    connectFunctions[name]().catch(showError);
  };

  const playFile = async ([file]) => {
    if (file) {
      setErrorMessage('');
      await microphone.setSignal(await decodeSignal(file));
    }
  };

  return (
    <div>
      <SelectControl
        label="Audio source"
        options={Object.keys(connectFunctions)}
        onSelect={selectSource}
      />
      {sourceName === 'Audio file' && (
        <input
          type="file"
          accept="audio/*"
          aria-label="Audio file"
          onChange={event => playFile(event.target.files).catch(showError)}
        />
      )}
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </div>
  );
};

export default AudioSourceControl;
