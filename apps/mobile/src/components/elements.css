/* React Native's defaults for the browser's View, Text and Touchable. `:where` lets any style override them. */

:where(.view, .touchable) {
  position: relative;
  box-sizing: border-box;
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-content: flex-start;
  align-items: stretch;
  min-width: 0;
  min-height: 0;
  margin: 0;
  padding: 0;
  border: 0 solid;
}

:where(.scroller) {
  flex: 1;
  overflow: hidden auto;
}

:where(.touchable) {
  background: none;
  text-align: start;
  touch-action: manipulation;
  user-select: none;
}

.touchable:enabled {
  cursor: pointer;
}

.touchable:enabled:active {
  opacity: 0.65;
}

.touchable:disabled {
  opacity: 0.5;
}

:where(.text) {
  box-sizing: border-box;
  margin: 0;
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
  font-weight: normal;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}

:where(.text > .text) {
  font: inherit;
  white-space: inherit;
}

:where(.one-line, .few-lines) {
  min-width: 0;
  max-width: 100%;
  overflow: clip;
  text-overflow: ellipsis;
}

:where(.one-line) {
  white-space: nowrap;
}

:where(.few-lines) {
  display: -webkit-box;
  -webkit-box-orient: vertical;
}

.pane {
  position: absolute;
  inset: 0;
  z-index: 1;
  contain: strict;
}

/* Unlike `visibility` or `pointer-events`, neither is inherited, so nothing inside has to be styled again. */
.pane[aria-hidden='true'] {
  z-index: 0;
  content-visibility: hidden;
}

.layer {
  position: fixed;
  inset: 0;
  z-index: 2;
  outline: none;
}

.above-layers {
  z-index: 3;
  pointer-events: none;
}
