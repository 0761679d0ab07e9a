import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetFooter,
  type BottomSheetFooterProps,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { createContext, type ReactElement, type ReactNode, use } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { X } from "../../icons";
import { IconButton } from "../button";
import { Text } from "../text";
import { Layer } from "./layer";

export { SheetInput } from "./layer";

const COLUMN = "w-full max-w-2xl self-center px-4";
const TOP_GAP = 24;

// The library takes its footer as a component, which would remount if it were made per render.
const FooterContent = createContext<ReactNode>(null);

const Footer = (props: BottomSheetFooterProps): ReactElement => (
  <BottomSheetFooter {...props}>
    <View className="bg-card" style={{ paddingBottom: useSafeAreaInsets().bottom }}>
      {use(FooterContent)}
    </View>
  </BottomSheetFooter>
);

// The library's own ground and handle call themselves sliders to screen readers.
const Ground = ({ style }: BottomSheetBackgroundProps): ReactElement => (
  <View style={style} className="pointer-events-none rounded-t-2xl bg-card" />
);

const Handle = (): ReactElement => (
  <View className="items-center pt-2">
    <View className="h-1 w-10 rounded-full bg-input" />
  </View>
);

type SheetProps = {
  title: string;
  open: boolean;
  onClose: () => void;
  /** Buttons that stay in view while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
};

/** A bottom sheet as tall as its content. Mount it beside the Screen, not inside. */
export const Sheet = ({
  title,
  open,
  onClose,
  footer,
  children,
}: SheetProps): ReactElement | null => {
  const { top } = useSafeAreaInsets();
  if (!open) return null;

  const footerBar = footer ? (
    <View className="border-border border-t">
      <View className={`${COLUMN} flex-row flex-wrap gap-2 py-3`}>{footer}</View>
    </View>
  ) : null;

  return (
    <Layer label={title} onDismiss={onClose}>
      <View
        className="absolute inset-0 bg-black/60"
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <FooterContent value={footerBar}>
        <BottomSheet
          enablePanDownToClose
          // Slack below the sheet would let a browser scroll it out of place when it takes focus.
          overDragResistanceFactor={0}
          enableOverDrag={false}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          topInset={top + TOP_GAP}
          keyboardBlurBehavior="restore"
          backgroundComponent={Ground}
          handleComponent={Handle}
          footerComponent={Footer}
          onClose={onClose}
        >
          <BottomSheetScrollView enableFooterMarginAdjustment keyboardShouldPersistTaps="handled">
            <View className={`${COLUMN} gap-3 pb-4`}>
              <View className="-mr-2 flex-row items-center gap-2">
                <Text variant="heading" className="flex-1">
                  {title}
                </Text>
                <IconButton label="Close" icon={X} tone="muted" onPress={onClose} />
              </View>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </FooterContent>
    </Layer>
  );
};
