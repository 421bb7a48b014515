import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

export interface MenuAction {
  label: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** Set on every action of a menu that selects one value. */
  isSelected?: boolean;
  onPress(): void;
}

export interface Menu {
  title: string;
  actions: MenuAction[];
}

export function MenuDialog({ menu, onClose }: { menu: Menu; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ScrollView>
        {menu.actions.map(action => (
          <Touchable
            key={action.label}
            role={action.isSelected === undefined ? 'button' : 'radio'}
            aria-checked={action.isSelected}
            style={styles.action}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          >
            {action.icon && (
              <Icon
                name={action.icon}
                color={action.isDestructive ? 'dangerText' : 'primaryText'}
              />
            )}
            <AppText color={action.isDestructive ? 'dangerText' : 'text'} style={styles.label}>
              {action.label}
            </AppText>
            {action.isSelected && <Icon name="checkmark" color="primaryText" />}
          </Touchable>
        ))}
      </ScrollView>
      <Button variant="text" size="compact" label={t('common.cancel')} onPress={onClose} />
    </>
  );
}

const styles = StyleSheet.create({
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: 50,
    paddingVertical: 6,
  },
  label: { flex: 1 },
});
