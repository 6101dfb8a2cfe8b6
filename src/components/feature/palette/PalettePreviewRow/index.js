import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {usePreviewToggle} from '../../../../hooks/usePreviewToggle';
import {selectEnabledLights} from '../../../../stores/selectors/lights';
import {listPreviewColors} from '../../../../utils/colorStops';
import SwitchRow from '../../../common/SwitchRow';
import ChooseLightsRow from '../../form/ChooseLightsRow';

const TITLE = 'Preview on my lights';

/** Shows the color `stops` on the real lights as they are edited. */
const PalettePreviewRow = ({stops, selectedIndex}) => {
  const lights = useSelector(selectEnabledLights);
  const preview = useMemo(
    () => ({
      type: 'palette',
      colors: listPreviewColors(stops, selectedIndex, lights),
    }),
    [lights, selectedIndex, stops],
  );
  const {isPreviewing, togglePreview} = usePreviewToggle(preview);
  const hasColorLight = lights.some(
    light => light.supportsColor && light.reachable,
  );

  if (!hasColorLight && !isPreviewing) {
    return (
      <ChooseLightsRow
        title={TITLE}
        subtitle="Choose a connected colour light first"
      />
    );
  }
  return (
    <SwitchRow
      icon="lightbulb-on"
      title={TITLE}
      isOn={isPreviewing}
      onChange={togglePreview}
    />
  );
};

export default PalettePreviewRow;
