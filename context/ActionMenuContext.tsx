import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useState,
} from "react";
import { Keyboard } from "react-native";

import {
  type ActionMenu,
  ActionMenuSheet,
  type MenuAction,
} from "@/components/ActionMenuSheet";

import { useRequiredContext } from "./useRequiredContext";

type ShowActionMenu = (title: string, actions: MenuAction[]) => void;

const ActionMenuContext = createContext<ShowActionMenu | null>(null);

export function ActionMenuProvider({ children }: PropsWithChildren): ReactNode {
  const [menu, setMenu] = useState<ActionMenu | null>(null);

  const showActionMenu = useCallback<ShowActionMenu>((title, actions) => {
    Keyboard.dismiss();
    setMenu({ title, actions });
  }, []);

  return (
    <ActionMenuContext value={showActionMenu}>
      {children}
      {menu && <ActionMenuSheet {...menu} onDismiss={() => setMenu(null)} />}
    </ActionMenuContext>
  );
}

export function useActionMenu(): ShowActionMenu {
  return useRequiredContext(ActionMenuContext, "ActionMenuContext");
}
