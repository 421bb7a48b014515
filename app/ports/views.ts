import type { ComponentType, Ref } from 'react';
import type { CalendarDate } from '../../domain/time';

export interface DatePickerProps {
  isVisible: boolean;
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  initialDate: CalendarDate;
  maximumDate: CalendarDate;
  locale: string;
  isDark: boolean;
  onConfirm(date: CalendarDate): void;
  onCancel(): void;
}

export interface WebViewHandle {
  goBack(): void;
}

/** A private web view: it keeps no cookies or storage, and loads only http(s) URLs. */
export interface WebViewProps {
  ref?: Ref<WebViewHandle>;
  url: string;
  accessibilityLabel: string;
  /** Receives 0 to 1. */
  onProgress(fraction: number): void;
  onNavigate(state: { url: string; canGoBack: boolean }): void;
  onError(): void;
}

export interface PlatformViews {
  DatePicker: ComponentType<DatePickerProps>;
  WebView: ComponentType<WebViewProps>;
}
