import type { InstructionPreset } from './records';

/** The presets of a new library. The ids are fixed, so syncing two devices does not duplicate them. */
export const STARTER_PRESETS: readonly InstructionPreset[] = [
  {
    id: '1b0f6c52-7d3e-4a19-9c84-5e2a7f10c001',
    name: 'Clearer',
    text: 'Make the prompt easy to understand on first reading. State the goal first, replace vague words with specific ones, and resolve anything that could be read two ways. Keep it about the same length.',
  },
  {
    id: '2c7a94e1-0b58-4f62-8d37-a41c9e63c002',
    name: 'Shorter',
    text: 'Make the prompt shorter. Remove filler, repetition and pleasantries, and merge sentences that overlap. Every requirement, constraint and example that affects the result must remain.',
  },
  {
    id: '3e41d8b7-62c9-4b05-a7f3-18d05b9ac003',
    name: 'More detailed',
    text: 'Add the detail that a model needs to get this right the first time: its role, the audience, the constraints, and what a good result looks like. Build on what the prompt implies, and do not make up facts.',
  },
  {
    id: '4a95f203-c81d-47e6-b259-7c36e4d8c004',
    name: 'Structured',
    text: 'Organize the prompt under short Markdown headings such as Context, Task, Constraints and Output format. Put steps in a numbered list and rules in bullets. Leave out any heading that would have nothing under it.',
  },
  {
    id: '5d28b76f-394a-4c7b-86e0-f2b9a157c005',
    name: 'Image prompt',
    text: 'Rewrite this for an image generator, as one descriptive paragraph: the subject first, then the setting, composition, lighting, color and style. Describe what should be visible, and keep parameters such as --ar 16:9 at the end, unchanged.',
  },
];
