export const SelectControl = ({label, options, onSelect, ...selectProps}) => (
  <label>
    {label}
    <select onChange={event => onSelect(event.target.value)} {...selectProps}>
      {options.map(option => (
        <option key={option}>{option}</option>
      ))}
    </select>
  </label>
);

export const CheckboxControl = ({
  label,
  isInitiallyChecked = false,
  onToggle,
}) => (
  <label className="checkbox">
    <input
      type="checkbox"
      defaultChecked={isInitiallyChecked}
      onChange={event => onToggle(event.target.checked)}
    />
    {label}
  </label>
);
