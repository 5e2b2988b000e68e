/** Returns the style of a round view, centered on its `left` and `top`. */
export function getDiscStyle(radiusDp) {
  return {
    position: "absolute",
    left: 0,
    top: 0,
    marginLeft: -radiusDp,
    marginTop: -radiusDp,
    width: 2 * radiusDp,
    height: 2 * radiusDp,
    borderRadius: radiusDp,
  };
}
