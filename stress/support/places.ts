export const places = {
  /** Its clocks show UTC all year, so a wall time needs no conversion. */
  reykjavik: { lat: 64.146, lon: -21.93 },
};
