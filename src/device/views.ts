// Props of the three components that wrap a native view.
import type { ComponentType, ReactNode, Ref } from 'react';
import type {
  StyleProp,
  TextInput,
  TextInputProps,
  ViewStyle,
} from 'react-native';

export interface MenuItem {
  /** Unique within its menu. */
  label: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onSelect(): void;
}

export interface MenuProps {
  /** Accessible name of the button that opens the menu. */
  label: string;
  items: readonly MenuItem[];
  /** The button's appearance. It must not handle presses itself. */
  children: ReactNode;
}

export interface WebViewHandle {
  /** Delivered to the page as a `message` event whose `data` is `message`. */
  postMessage(message: string): void;
  requestFocus(): void;
}

export interface WebViewProps {
  ref?: Ref<WebViewHandle>;
  /** A self-contained page. The view loads nothing else and follows no link. */
  html: string;
  /** Accessible name of the view. */
  label: string;
  style?: StyleProp<ViewStyle>;
  /** Receives what the page passes to `window.ReactNativeWebView.postMessage`. */
  onMessage(message: string): void;
  /** The system killed the page's process; remount the view to recover. */
  onProcessTerminated(): void;
}

export type SheetTextInputProps = TextInputProps & { ref?: Ref<TextInput> };

export interface NativeViews {
  Menu: ComponentType<MenuProps>;
  WebView: ComponentType<WebViewProps>;
  /** A text input that keeps its bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<SheetTextInputProps>;
}
