import body from "../assets/fonts/body.ttf";
import display from "../assets/fonts/display.ttf";
import icons from "../assets/fonts/icons.ttf";
import strong from "../assets/fonts/strong.ttf";

export const FONT_FILES = {
  FornoviaDisplay: display,
  FornoviaBody: body,
  FornoviaStrong: strong,
  FornoviaIcons: icons,
};
