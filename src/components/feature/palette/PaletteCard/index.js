import {View} from 'react-native';
import {useIsLargeText} from '../../../../hooks/useIsLargeText';
import AppText from '../../../common/AppText';
import Icon from '../../../common/Icon';
import IconBadge from '../../../common/IconBadge';
import Touchable from '../../../common/Touchable';
import PaletteStrip from '../PaletteStrip';
import styles from './style';

const ActionButton = ({icon, label, isLocked, onPress}) => (
  <Touchable
    aria-label={isLocked ? `${label}, locked` : label}
    onPress={onPress}
    style={styles.actionButton}>
    <Icon name={icon} color="muted" size={21} />
    {isLocked && (
      <View style={styles.lockBadge}>
        <Icon name="lock" size={12} />
      </View>
    )}
  </Touchable>
);

/**
 * A palette that a press selects. Its action buttons are siblings of the card,
 * because a screen reader cannot reach a control nested in another.
 */
const PaletteCard = ({
  palette,
  isSelected,
  isEditingLocked,
  onSelect,
  onEdit,
  onDuplicate,
  onDelete,
}) => {
  const isLargeText = useIsLargeText();
  const hasActionsBelow = isLargeText && !palette.builtIn;
  const nameStyle = palette.builtIn
    ? styles.builtInName
    : styles.userPaletteName;

  return (
    <View style={styles.container}>
      <Touchable
        role="radio"
        aria-label={palette.name}
        aria-checked={isSelected}
        onPress={onSelect}
        style={[
          styles.card,
          isSelected && styles.selected,
          hasActionsBelow && styles.cardAboveActions,
        ]}>
        <AppText variant="row" style={!hasActionsBelow && nameStyle}>
          {palette.name}
        </AppText>
        <View style={styles.stripRow}>
          <PaletteStrip
            colors={palette.colors}
            height={26}
            style={styles.strip}
          />
          {isSelected && (
            <View style={styles.selectionLabel}>
              <AppText variant="label" color="iconTint">
                In use
              </AppText>
              <IconBadge icon="check-bold" size={22} isHighlighted />
            </View>
          )}
        </View>
      </Touchable>
      <View
        style={[
          styles.actions,
          hasActionsBelow ? styles.bottomActions : styles.topActions,
        ]}>
        {!palette.builtIn && (
          <ActionButton
            icon="pencil"
            label={`Edit ${palette.name}`}
            isLocked={isEditingLocked}
            onPress={onEdit}
          />
        )}
        <ActionButton
          icon="content-copy"
          label={`Duplicate ${palette.name}`}
          isLocked={isEditingLocked}
          onPress={onDuplicate}
        />
        {!palette.builtIn && (
          <ActionButton
            icon="delete-outline"
            label={`Delete ${palette.name}`}
            onPress={onDelete}
          />
        )}
      </View>
    </View>
  );
};

export default PaletteCard;
