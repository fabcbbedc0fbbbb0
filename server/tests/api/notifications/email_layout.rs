use virada_server::domain::{
    language::Language,
    notification_text::{EmailContent, render_email},
};

const CONTENT: EmailContent = EmailContent {
    language: Language::Portuguese,
    subject: "Seu código",
    heading: "Nova senha",
    paragraphs: &["Digite este código.", "Ele vale por 30 minutos."],
    code: Some("482913"),
    footer: "Não foi você? Ignore este e-mail.",
};

#[test]
fn both_bodies_contain_every_part_of_the_content() {
    let email = render_email("olivia@example.com", &CONTENT);

    for part in [CONTENT.heading, "482913", CONTENT.footer]
        .iter()
        .chain(CONTENT.paragraphs)
    {
        assert!(email.text_body.contains(part), "text_body lacks {part}");
        assert!(email.html_body.contains(part), "html_body lacks {part}");
    }
}

#[test]
fn line_breaks_in_the_subject_become_spaces() {
    let content = EmailContent {
        subject: "Casa\r\ndo Mar",
        ..CONTENT
    };

    let email = render_email("olivia@example.com", &content);

    assert_eq!(email.subject, "Casa do Mar");
}
