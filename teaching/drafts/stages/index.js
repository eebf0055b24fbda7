import { blankSlide } from '@reading/rules/activities/index'
import { alone, circle, cover, experts, groups, home, model, roles, walk } from './reading.js'
import { after, before, close, practice, warmUp } from './shared.js'

const WRITERS = { warmUp, before, cover, walk, alone, model, groups, experts, home, roles, circle, practice, after, close }

/** The template's stages written for this lesson, and the slides that they link to. */
export function writeStages (lesson, templateStages) {
  const written = templateStages.map(stage => {
    const { slides: drafted, ...texts } = WRITERS[stage.id](lesson, stage)
    const slides = drafted.filter(Boolean).map((fields, index) => blankSlide(fields.kind, `${stage.id}-${index + 1}`, fields))
    return { slides, stage: { ...stage, ...texts, slideIds: slides.map(slide => slide.id) } }
  })
  return { stages: written.map(({ stage }) => stage), slides: written.flatMap(({ slides }) => slides) }
}
