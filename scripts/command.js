import { describeFailure } from '../catalogue/CatalogueError.js'
import { i18n } from '../localization/i18n.js'

/** Runs a command. A failure ends it with one plain line, and no stack trace. */
export async function runCommand(command) {
  try {
    await command()
  } catch (error) {
    const message = error.reason ? describeFailure(error, i18n.t) : error.message
    const detail = error.cause?.message?.replace(/\s+/g, ' ')
    console.error(detail ? `${message} (${detail})` : message)
    process.exitCode = 1
  }
}
