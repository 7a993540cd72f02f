export const TOOL_TABS = [
  { value: 'trim', label: 'Trim', icon: 'trim' },
  { value: 'layer', label: 'Layer', icon: 'layers' },
  { value: 'quantise', label: 'Quantise', icon: 'quantise' },
  { value: 'steps', label: 'Steps', icon: 'steps' },
  { value: 'mix', label: 'Mix', icon: 'mix' },
] as const;

export type ToolName = (typeof TOOL_TABS)[number]['value'];
