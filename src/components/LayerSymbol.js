import { isExpressionTrue } from "@fieldpeg/common/expressions/evaluate-expression.js";

import { GEOMETRY_ICONS } from "./geometry-icons.js";
import { CloudOffIcon, ImageIcon } from "./icons.js";
import { SymbolSwatch } from "./map/SymbolSwatch.js";
import { colors } from "./theme.js";

/** The symbol of `feature` in its layer, or without one the layer's first symbol. An icon if it has none. */
export function LayerSymbol({ layer, feature }) {
  const styleClass = layer.style?.classes.find(
    ({ filter = null, symbols }) =>
      symbols.length > 0 && (!feature || isExpressionTrue(filter, feature)),
  );
  if (layer.offline && styleClass)
    return (
      <SymbolSwatch
        geometryType={layer.geometryType}
        symbols={styleClass.symbols}
      />
    );

  const OfflineIcon =
    layer.kind === "raster" ? ImageIcon : GEOMETRY_ICONS[layer.geometryType];
  const Icon = layer.offline ? OfflineIcon : CloudOffIcon;
  return <Icon color={colors.secondaryText} size={24} />;
}
