import { createContext, type ReactElement, type ReactNode, use } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ChevronLeft } from "../icons";
import { classes } from "../theme/classes";
import { IconButton } from "./button";
import { Text } from "./text";
import { useFooterLayout } from "./toast/clearance";

/** The width of a wide screen's column, as `max-w-5xl` sets it. */
export const WIDE_SCREEN = 1024;

/** What every screen shows just above its footer. */
export const ScreenStrip = createContext<ReactNode>(null);

export type ScreenProps = {
  title: string;
  /** Stands in the title's place, as tabs do. The title is then only read out. */
  titleControl?: ReactNode;
  onBack?: () => void;
  /** Icon buttons at the right of the header. */
  actions?: ReactNode;
  /** The main action, held within thumb reach. */
  footer?: ReactNode;
  /** False where the content is its own scroller, such as a FlashList. It then has no padding. */
  scroll?: boolean;
  wide?: boolean;
  children: ReactNode;
};

export const Screen = ({
  title,
  titleControl,
  onBack,
  actions,
  footer,
  scroll = true,
  wide = false,
  children,
}: ScreenProps): ReactElement => {
  const insets = useSafeAreaInsets();
  const onFooterLayout = useFooterLayout();
  const column = classes("w-full self-center", wide ? "max-w-5xl" : "max-w-2xl");

  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View
          className={classes(
            column,
            "min-h-14 flex-row items-center pr-2",
            onBack ? "pl-1" : "pl-4",
          )}
        >
          {onBack && <IconButton label="Go back" icon={ChevronLeft} onPress={onBack} />}
          <Text
            variant={onBack ? "heading" : "title"}
            aria-level={1}
            numberOfLines={1}
            className={titleControl ? "absolute h-px w-px overflow-hidden" : "flex-1"}
          >
            {title}
          </Text>
          {titleControl ? <View className="flex-1 pr-1">{titleControl}</View> : null}
          {actions}
        </View>
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName={classes(column, "grow gap-4 px-4 pt-1 pb-6")}
          >
            {children}
          </ScrollView>
        ) : (
          <View className={classes(column, "flex-1")}>{children}</View>
        )}
        <View onLayout={onFooterLayout}>
          <View className={column}>{use(ScreenStrip)}</View>
          {footer ? (
            <View className="border-border border-t">
              <View className={classes(column, "gap-2 px-4 py-3")}>{footer}</View>
            </View>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
};
