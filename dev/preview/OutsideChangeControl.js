const COMMANDS = {
  'Switch off': {on: false},
  'Switch on': {on: true},
  'Bright white': {on: true, brightness: 100, colorTemperatureMireds: 250},
  Green: {on: true, hue: 120, saturation: 100},
};

/** Changes a light as a voice assistant or another app does. */
const OutsideChangeControl = ({lights}) => {
  const changeLight = event => {
    event.preventDefault();
    const {lightId, commandName} = event.target.elements;
    lights.setState(lightId.value, COMMANDS[commandName.value]);
  };

  return (
    <form onSubmit={changeLight}>
      <select name="lightId" aria-label="Light to change">
        {lights.getLights().map(({id, name}) => (
          <option key={id} value={id}>
            {name}
          </option>
        ))}
      </select>
      <select name="commandName" aria-label="Change to make">
        {Object.keys(COMMANDS).map(name => (
          <option key={name}>{name}</option>
        ))}
      </select>
      <button>Change elsewhere</button>
    </form>
  );
};

export default OutsideChangeControl;
