import {
  createContext,
  use,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ReportSheet, type ReportTarget } from '../components/safety/ReportSheet';
import { useWarningDialog } from '../hooks/safety/useWarningDialog';

type OpenReportSheet = (target: ReportTarget) => void;

const ReportSheetContext = createContext<OpenReportSheet | null>(null);

/** Shows the Report sheet and a moderator's warning above the member's screens. */
export function SafetyProvider({ children }: PropsWithChildren): ReactNode {
  const [target, setTarget] = useState<ReportTarget | null>(null);
  const openReportSheet = useCallback((nextTarget: ReportTarget) => {
    Keyboard.dismiss();
    setTarget(nextTarget);
  }, []);
  useWarningDialog();

  return (
    <ReportSheetContext value={openReportSheet}>
      <View aria-hidden={target !== null} collapsable={false} style={styles.screens}>
        {children}
      </View>
      {target && <ReportSheet target={target} onClose={() => setTarget(null)} />}
    </ReportSheetContext>
  );
}

export function useReportSheet(): OpenReportSheet {
  const openReportSheet = use(ReportSheetContext);
  if (!openReportSheet) {
    throw new Error('useReportSheet requires a SafetyProvider ancestor');
  }
  return openReportSheet;
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
