import {PRESETS} from '../../../../constants/presets';
import {useAiAvailability} from '../../../../hooks/useAiAvailability';
import Icon from '../../../common/Icon';
import ListRow from '../../../common/ListRow';
import RowGroup from '../../../common/RowGroup';

const PAID_PRESET_COUNT = PRESETS.filter(preset => !preset.isFree).length;
const UNCONFIRMED_AI_STATUSES = ['checking', 'checkFailed', 'unsupported'];

/** What the unlock adds on this phone. */
const BenefitList = ({isUnlocked}) => {
  const {status: aiStatus} = useAiAvailability();
  const isSceneAiSupported = !UNCONFIRMED_AI_STATUSES.includes(aiStatus);
  const checkMark = isUnlocked && <Icon name="check-circle" color="success" />;

  return (
    <RowGroup>
      <ListRow
        icon="view-grid"
        title={`${PAID_PRESET_COUNT} more scenes`}
        subtitle="Storm, Fireworks and more"
        trailing={checkMark}
      />
      {isSceneAiSupported && (
        <ListRow
          icon="creation"
          title="Unlimited My Scenes"
          subtitle="Keep every look you create"
          trailing={checkMark}
        />
      )}
      <ListRow
        icon="palette"
        title="Your own palettes"
        subtitle="Mix up to six colours"
        trailing={checkMark}
      />
    </RowGroup>
  );
};

export default BenefitList;
