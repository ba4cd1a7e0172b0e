import { useState } from "react";

/** `open(Sheet, props)` shows a sheet where `sheet` is rendered, with `shared` props and an `onClose`. */
export function useSheet(shared) {
  const [opened, setOpened] = useState(null);
  return {
    open: (Sheet, props) => setOpened({ Sheet, props }),
    sheet: opened && <opened.Sheet {...shared} {...opened.props} onClose={() => setOpened(null)} />,
  };
}
