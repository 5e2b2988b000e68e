import { ActionBar } from "./ActionBar.js";
import { Header } from "./Header.js";
import { IconButton } from "./IconButton.js";
import { XIcon } from "./icons.js";
import { Panel } from "./Panel.js";

/** A closable panel that leaves the map visible. */
export function Sheet({
  title,
  subtitle,
  headerButtons,
  actions,
  onClose,
  children,
}) {
  return (
    <Panel>
      <Header title={title} subtitle={subtitle}>
        {headerButtons}
        <IconButton icon={XIcon} label="Close" onPress={onClose} />
      </Header>
      {children}
      {actions && <ActionBar>{actions}</ActionBar>}
    </Panel>
  );
}
