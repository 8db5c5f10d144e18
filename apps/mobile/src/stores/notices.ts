import { create } from 'zustand'

/** Faults that belong to no one screen, such as a failed save. Each stays until it is dismissed. */
export const useNoticeStore = create<{ notices: string[] }>(() => ({ notices: [] }))

export function showNotice(notice: string) {
  const { notices } = useNoticeStore.getState()
  if (!notices.includes(notice)) useNoticeStore.setState({ notices: [...notices, notice] })
}

export function dismissNotice(notice: string) {
  useNoticeStore.setState(({ notices }) => ({ notices: notices.filter((kept) => kept !== notice) }))
}

export function startNotices() {
  useNoticeStore.setState({ notices: [] })
}
